import type { Dependencies } from '@daylark/server/src/dependencies.ts';
import { Router } from 'express';

export function createSampleRouter(_dependencies: Dependencies): Router {
  return Router();
}
