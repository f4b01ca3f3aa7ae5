import { linkConfig } from './linkConfig';

export const linking = { prefixes: ['eventsales://app/', 'eventsales://'], config: linkConfig };
