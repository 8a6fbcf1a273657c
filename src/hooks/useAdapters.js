import { useContext } from 'react';

import { AdaptersContext } from '../context/AdaptersContext';

export function useAdapters() {
  return useContext(AdaptersContext);
}
