import type { SitePorts } from '../../ports/sitePorts';
import { nativeSitePorts } from './nativeSite';

export function createSitePorts(): SitePorts {
  return nativeSitePorts;
}
