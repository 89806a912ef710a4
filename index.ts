import { registerRootComponent } from 'expo';

import { createApp } from './App';
import { completeSsoRedirect } from './src/services/school/ssoRedirect';

if (!completeSsoRedirect()) registerRootComponent(createApp());
