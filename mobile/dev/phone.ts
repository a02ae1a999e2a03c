import { phoneServices } from '../src/platform/native';

export const services = phoneServices;
