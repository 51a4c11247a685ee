import { createContext, use, useState } from 'react';

const ToastContext = createContext(null);
const ShowToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

export function useCurrentToast() {
  return use(ToastContext);
}

/** Returns `showToast({ message, isError })`. Null hides the toast. */
export function useShowToast() {
  return use(ShowToastContext);
}
