import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {failureText} from '../i18n';
import type {Tone} from '../theme';
import {isFailure} from '../utils/failure';
import {Button, type Action} from './button';
import type {IconName} from './icon';
import {Notice} from './notice';
import {Skeleton} from './skeleton';
import {Text} from './text';
import {IconTile} from './tile';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({icon, title, message, tone, action}: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-4 py-8">
      <IconTile icon={icon} tone={tone} size={72} />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button variant="tint" className="mt-2" {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

const isOffline = (error: unknown) => isFailure(error) && error.code === 'offline';

/** For a failed load with nothing to show, whether offline or refused. */
export function ErrorState({error, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  const look: EmptyStateProps = isOffline(error)
    ? {icon: 'cloud-off-outline', tone: 'warning', title: t('common.states.offline')}
    : {icon: 'alert-circle-outline', tone: 'danger', title: t('common.states.failed')};
  return (
    <EmptyState
      {...look}
      message={failureText(error)}
      action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
    />
  );
}

/** For a failed load above an earlier copy. */
export function StaleNotice({error, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={isOffline(error) ? 'cloud-off-outline' : undefined}
      message={t(isOffline(error) ? 'common.states.offlineCopy' : 'common.states.stale')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

interface QueryViewProps<Data> {
  query: {data?: Data; error?: unknown; refreshing: boolean; refresh(): unknown};
  skeletonRows?: number;
  children(data: Data): ReactNode;
}

/** Shows a query's skeleton, its failure or its data. */
export function QueryView<Data>({query, skeletonRows, children}: QueryViewProps<Data>) {
  const {data, error, refreshing, refresh} = query;
  const failed = !!error && !refreshing;
  if (data === undefined) {
    return failed ? (
      <ErrorState error={error} onRetry={refresh} />
    ) : (
      <Skeleton rows={skeletonRows} />
    );
  }
  return (
    <>
      {failed && <StaleNotice error={error} onRetry={refresh} />}
      {children(data)}
    </>
  );
}
