import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Dispatch, State, Store } from '../redux/store';

export const useSelect = useSelector.withTypes<State>();
export const useSend = useDispatch.withTypes<Dispatch>();
export const useAppStore = useStore.withTypes<Store>();

export const useOnline = () => useSelect(state => state.online);
