import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { sheet } from './sheet';

const ReportDrawn = createContext<(drawn: boolean) => void>(() => {});

/** A page whose task has gone draws nothing, and must not leave the sheet open and empty. */
export function CloseWhenEmpty({ children }: { children: ReactNode }) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    if (drawn) return;
    // A page that has just mounted is heard from before this runs.
    const timer = setTimeout(sheet.close);
    return () => clearTimeout(timer);
  }, [drawn]);
  return <ReportDrawn value={setDrawn}>{children}</ReportDrawn>;
}

export function useReportDrawn(): void {
  const report = use(ReportDrawn);
  useLayoutEffect(() => {
    report(true);
    return () => report(false);
  }, [report]);
}
