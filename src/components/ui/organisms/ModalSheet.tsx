import type { ReactNode } from 'react';

import { PromptHost } from './prompts';
import { SheetFrame } from './SheetFrame';
import { SheetScrollView } from './SheetScrollView';
import { ToastHost } from './ToastHost';

interface ModalSheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls by itself. */
  hasOwnScrolling?: boolean;
  /** Mounted only while the sheet is on screen. */
  children: ReactNode;
}

/** A bottom sheet, for a choice or a form of up to four fields. */
export function ModalSheet({ footer, hasOwnScrolling, children, ...frameProps }: ModalSheetProps) {
  const overlays = frameProps.isOpen && (
    <>
      <PromptHost />
      <ToastHost />
    </>
  );
  return (
    <SheetFrame {...frameProps} overlays={overlays}>
      {hasOwnScrolling ? children : <SheetScrollView>{children}</SheetScrollView>}
      {footer}
    </SheetFrame>
  );
}
