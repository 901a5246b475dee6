import { Platform } from 'react-native';

import { registerApp } from '@/app/registerApp';
import { getApiUrl } from '@/config/environment';
import { createDeviceServices } from '@/services/createDeviceServices';

import { createFakeBilling } from './fakeBilling';
import { askOutcomeInPreview, askOutcomeOnPhone } from './paymentPrompts';
import { createPreviewServices } from './previewServices';

const isPreview = Platform.OS === 'web';
const deviceServices = createDeviceServices(getApiUrl());
const services = isPreview ? createPreviewServices(deviceServices) : deviceServices;

registerApp({
  ...services,
  billing: createFakeBilling(services, isPreview ? askOutcomeInPreview : askOutcomeOnPhone),
});
