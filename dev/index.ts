import { registerRootComponent } from 'expo';

import { completeSsoRedirect } from '../src/services/school/ssoRedirect';
import { createDevApp } from './DevApp';

if (!completeSsoRedirect()) registerRootComponent(createDevApp());
