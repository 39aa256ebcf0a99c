import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { getApiUrl } from '@/config/environment';
import { deviceServices } from '@/services/device-services';
import { createServerBilling } from '@/services/server-billing';

const services = { ...deviceServices, apiUrl: getApiUrl(), createBilling: createServerBilling };

registerRootComponent(() => <App services={services} />);
