import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ChipBar,
  DateRangeFilter,
  Grid,
  PickerFilter,
  QueryView,
  Screen,
  SectionTitle,
  Skeleton,
} from '../../components';
import {useRegionFilter} from '../../hooks/use-region-filter';
import {type DateRange, dateRanges} from '../../utils/date-ranges';
import {NeedsList} from './components/needs-list';
import {Ranking} from './components/ranking';
import {TotalCards} from './components/total-cards';
import {TrendCard} from './components/trend-card';
import {useDashboard} from './use-dashboard';

export function DashboardScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [days, setDays] = useState<DateRange>();
  const [regionId, setRegionId] = useState<string>();
  const regionFilter = useRegionFilter(regionId, setRegionId);
  const filters = {...dateRanges.thisMonth(), ...days, regionId};
  const {totals, needs, topParts, topRetailers} = useDashboard(filters);

  return (
    <Screen wide onRefresh={totals.refresh}>
      <ChipBar>
        <DateRangeFilter value={filters} onChange={setDays} />
        <PickerFilter {...regionFilter} />
      </ChipBar>
      <QueryView query={totals}>
        {figures => (
          <>
            <TotalCards totals={figures} filters={filters} />
            <Grid columns={1}>
              <View className="gap-3">
                <SectionTitle title={t('dashboard.needs.title')} />
                {needs ? <NeedsList needs={needs} regionId={regionId} /> : <Skeleton rows={2} />}
              </View>
              <TrendCard totals={figures} />
              {topParts.length > 0 && (
                <Ranking
                  title={t('dashboard.topParts')}
                  places={topParts.map(part => ({
                    ...part,
                    name: part.partNumber,
                    detail: `${part.name} · ${t('dashboard.units', {count: part.units})}`,
                  }))}
                  onOpen={id => navigation.navigate('ProductDetail', {id})}
                />
              )}
              {topRetailers.length > 0 && (
                <Ranking
                  title={t('dashboard.topRetailers')}
                  places={topRetailers.map(shop => ({
                    ...shop,
                    name: shop.shopName,
                    detail: t('dashboard.orderCount', {count: shop.orders}),
                  }))}
                  onOpen={retailerId =>
                    navigation.navigate('OrderList', {
                      ...filters,
                      retailerId,
                      status: 'not_cancelled',
                    })
                  }
                />
              )}
            </Grid>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
