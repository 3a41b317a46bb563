import {useContext, type ReactNode} from 'react';
import {CheckingContext} from '../basics/CheckingContext';
import {OpenSheet} from './loadSheet';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Nearly full height whatever it holds, for content that changes as the student types. */
  tall?: boolean;
  /** False keeps it open, as during a payment, unless that payment's answer is lost. */
  dismissible?: boolean;
  /** Buttons, set after the content. */
  footer?: ReactNode;
  /** Keeps the footer in view under content that may be longer than the screen. */
  pinFooter?: boolean;
  children?: ReactNode;
}

/** Its content scrolls, and is mounted only while it is open. */
export function Sheet({visible, dismissible = true, ...props}: SheetProps) {
  const checking = useContext(CheckingContext);
  return visible ? <OpenSheet {...props} dismissible={dismissible || checking} /> : null;
}
