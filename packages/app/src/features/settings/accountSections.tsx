import { getMemberName } from '@wildland/core/model/member';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { useSession } from '../../runtime/useSession';
import { IconTile } from '../../ui/IconTile';
import { joinDetails } from '../../ui/joinDetails';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Avatar } from '../members/Avatar';
import { describeSubscription } from '../subscription/subscriptionText';
import { useEntitlement } from '../subscription/useEntitlement';

export function ProfileSection(): ReactNode {
  const { account } = useSession();
  const entitlement = useEntitlement();
  const summary = describeSubscription({ entitlement, subscription: null }, useNowMs(MINUTE_MS));
  return (
    <ListGroup>
      {account ? (
        <ListRow
          leading={
            <IconTile>
              <Avatar name={getMemberName(account)} />
            </IconTile>
          }
          title={joinDetails(account.displayName, account.callsign)}
          subtitle={account.email}
          onPress={() => router.push('/account/profile')}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={User} />}
          title="Sign in"
          subtitle="To share maps with your crew"
          onPress={() => router.push('/sign-in')}
        />
      )}
      <ListRow
        leading={<IconTile icon={BadgeCheck} tone={summary.isProblem ? 'warning' : 'primary'} />}
        title={entitlement.status === 'none' ? 'Subscription' : summary.title}
        subtitle="Sharing, sync and every map"
        onPress={() => router.push('/subscription')}
      />
    </ListGroup>
  );
}

export function AccountSection(): ReactNode {
  const { account } = useSession();
  return (
    account && (
      <Section title="Account">
        <ListGroup>
          <ListRow
            icon={KeyRound}
            title="Password"
            onPress={() => router.push('/account/password')}
          />
          <ListRow
            icon={MonitorSmartphone}
            title="Devices"
            onPress={() => router.push('/account/devices')}
          />
          <ListRow
            icon={LogOut}
            title="Sign out"
            onPress={() => router.push('/account/sign-out')}
          />
          <ListRow
            icon={Trash}
            title="Delete account"
            titleColor="danger"
            onPress={() => router.push('/account/delete')}
          />
        </ListGroup>
      </Section>
    )
  );
}
