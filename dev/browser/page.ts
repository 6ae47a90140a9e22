// The entry imports this first, because the router notes the address as soon as it loads.

import { applyAddressSwitches } from './device';
import favicon from './favicon.json';

applyAddressSwitches();

// As a data URL, since Chromium would ask the network for a file again on every screen.
document.head.append(Object.assign(document.createElement('link'), { rel: 'icon', href: favicon }));
