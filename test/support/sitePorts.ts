import { nativeSitePorts } from '../../src/services/site/nativeSite';

export const createTestSitePorts = () => ({ ...nativeSitePorts });
