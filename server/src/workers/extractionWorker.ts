import { extractItems } from '../extraction/extractItems.ts';
import { serveRequests } from './serveRequests.ts';

serveRequests((input: Parameters<typeof extractItems>) => extractItems(...input));
