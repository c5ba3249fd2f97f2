import { getLocales } from 'expo-localization';

export const LOCALE = 'en-AU';

/** New Zealand when the device's region says so, and otherwise Australia. */
export function getHomeCountry(): 'AU' | 'NZ' {
  return getLocales()[0]?.regionCode === 'NZ' ? 'NZ' : 'AU';
}

export function getHomeCurrency(): 'AUD' | 'NZD' {
  return getHomeCountry() === 'NZ' ? 'NZD' : 'AUD';
}
