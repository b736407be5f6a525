import type {InputOf, Route} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useRef, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, Text, Touchable} from '../components';
import {useWide} from '../theme';
import {useOpenFile} from './use-open-file';
import {useUser} from './use-session';

interface ExportButtonProps<R extends Route> {
  route: R;
  filters: RefObject<InputOf<R>>;
}

function ExportButton<R extends Route>({route, filters}: ExportButtonProps<R>) {
  const {t} = useTranslation();
  const {open, opening} = useOpenFile();
  const wide = useWide();
  return (
    <Touchable
      aria-label={t('imports.export')}
      disabled={opening}
      onPress={() => open(route, filters.current)}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-md px-2">
      <Icon name="tray-arrow-down" tone="on-brand" size={24} />
      {wide && (
        <Text variant="strong" tone="on-brand">
          {t('imports.export')}
        </Text>
      )}
    </Touchable>
  );
}

const withButton = <R extends Route>(props: ExportButtonProps<R>) => ({
  headerRight: () => <ExportButton {...props} />,
});

/** Gives an admin a button in the header that downloads the list as it is filtered now. */
export function useExportButton<R extends Route>(route: R, filters: InputOf<R>) {
  const navigation = useNavigation();
  const {role} = useUser();
  const latest = useRef(filters);
  useLayoutEffect(() => {
    latest.current = filters;
  });
  useLayoutEffect(() => {
    if (role === 'admin') navigation.setOptions(withButton({route, filters: latest}));
  }, [navigation, role, route]);
}
