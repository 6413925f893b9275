import { Button } from '@/components';
import { t } from '@/i18n';
import { Component, type ReactNode } from 'react';
import { Halted } from './Halted';

interface Props {
  /** In place of the screen that offers to try again. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** A fault while drawing leaves the store running, so that unsaved changes still reach the file. */
export class CrashGuard extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      this.props.fallback ?? (
        <Halted reason="crashed">
          <Button label={t('startup.retry')} onPress={() => this.setState({ crashed: false })} />
        </Halted>
      )
    );
  }
}
