import { registerApp } from '@/app/registerApp';
import { getApiUrl } from '@/config/environment';
import { createDeviceServices } from '@/services/createDeviceServices';

registerApp(createDeviceServices(getApiUrl()));
