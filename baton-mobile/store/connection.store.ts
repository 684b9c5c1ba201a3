import { create } from 'zustand';

export type ConnectionStatus = 'live' | 'reconnecting' | 'offline';

export const useConnectionStore = create<{ status: ConnectionStatus }>(() => ({ status: 'live' }));
