import { start } from '../start';
import { localServices } from './standIns/localServices';

start(localServices());
