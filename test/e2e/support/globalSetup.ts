export { exportWebApp as default } from './webExport.ts';
