export { saveInFolder as saveFile } from './saveInFolder';
