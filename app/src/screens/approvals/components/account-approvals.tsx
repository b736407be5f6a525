import type {Applicant} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Notice, PagedList, Row} from '../../../components';
import {AccountDecision} from '../../../components/accounts/account-decision';
import {AccountDetails} from '../../../components/accounts/account-details';
import {accountName} from '../../../components/accounts/standing';
import {usePaged} from '../../../hooks/use-paged';
import {useWrite} from '../../../hooks/use-write';
import {usersApi} from '../../../services/users.api';
import {formatDay} from '../../../utils/dates';

function ApplicantRow({applicant}: {applicant: Applicant}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [decide] = useWrite(usersApi.decide);
  const {id, name, assignedSalesmanName, sameTaxIdAs, createdAt} = applicant;
  return (
    <Row
      initials={accountName(applicant)}
      title={accountName(applicant)}
      subtitle={`${name} · ${formatDay(createdAt)}`}
      onPress={() => navigation.navigate('UserDetail', {id})}>
      <AccountDetails
        account={applicant}
        more={[{label: t('common.roles.salesman'), value: assignedSalesmanName}]}
      />
      {sameTaxIdAs.length > 0 && (
        <Notice
          tone="warning"
          message={t('users.approvals.sameTaxId', {shops: sameTaxIdAs.join(', ')})}
        />
      )}
      <AccountDecision id={id} onDecide={decide} />
    </Row>
  );
}

export function AccountApprovals() {
  const {t} = useTranslation();
  const applicants = usePaged(usersApi.awaiting, {});
  return (
    <PagedList
      list={applicants}
      wideColumns={2}
      keyOf={applicant => applicant.id}
      renderItem={applicant => <ApplicantRow applicant={applicant} />}
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t('users.approvals.empty'),
        message: t('users.approvals.emptyHint'),
      }}
    />
  );
}
