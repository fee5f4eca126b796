import type { Me } from '@moto/contract/accounts';
import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { basketSlice } from './basket';
import { sessionSlice } from './session';

export const store = configureStore({
  reducer: { session: sessionSlice.reducer, basket: basketSlice.reducer },
  devTools: false,
});

export type AppState = ReturnType<typeof store.getState>;

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();

/** The signed-in user. Screens behind Sign-in are unmounted before it goes. */
export function useMe(): Me {
  const user = useAppSelector((state) => state.session.user);
  if (!user) throw new Error('useMe needs a signed-in user');
  return user;
}
