import { Button } from '@/components';
import { t } from '@/i18n';
import { Component, type ReactNode } from 'react';
import { Halted } from './Halted';

/** A fault while drawing leaves the store running, so that unsaved changes still reach the file. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Halted reason="crashed">
        <Button label={t('startup.retry')} onPress={() => this.setState({ crashed: false })} />
      </Halted>
    );
  }
}
