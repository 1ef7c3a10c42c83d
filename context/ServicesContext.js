import { createContext, useContext } from 'react';

/** Holds what the entry point hands in; device/createDeviceServices.js lists the members. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
