import type { SitePorts } from '../../ports/sitePorts';

export function createSitePorts(): SitePorts {
  return {};
}
