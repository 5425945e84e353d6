import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStaffing } from '../../api/applications';
import { Chip, ChipScroller } from '../../components/controls/Chip';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryFallback } from '../../components/feedback/QueryState';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { isActive } from '../collaborations/permissions';
import { RoleApplicants } from './RoleApplicants';
import { isRoleFull } from './seats';

/** Returns the requested role, then roles with applicants, then roles with an open seat. */
function listLeadingRoleIds(roles, requestedRoleId) {
  return [
    ...roles.filter(role => role.id === requestedRoleId),
    ...roles.filter(role => role.pendingCount > 0),
    ...roles.filter(role => !isRoleFull(role)),
  ].map(role => role.id);
}

function RolePicker({ collaboration, roleId }) {
  const { t } = useTranslation('applications');
  // The order is fixed on opening, so that no chip moves after a decision.
  const [leadingIds] = useState(() =>
    listLeadingRoleIds(collaboration.roles, roleId),
  );
  const [selectedId, setSelectedId] = useState(null);
  const findRole = id => collaboration.roles.find(role => role.id === id);
  const roles = [
    ...new Set([...leadingIds.map(findRole), ...collaboration.roles]),
  ].filter(Boolean);
  const selectedRole = findRole(selectedId) ?? roles[0];
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('applicants.roles')}
        className="pb-1"
      >
        <ChipScroller>
          {roles.map(role => (
            <View key={role.id} className="max-w-[280px]">
              <Chip
                role="radio"
                label={role.name}
                suffix={
                  role.pendingCount > 0 && t('applicants.roleChipSuffix', role)
                }
                isSelected={role === selectedRole}
                onPress={() => setSelectedId(role.id)}
              />
            </View>
          ))}
        </ChipScroller>
      </View>
      <RoleApplicants
        key={selectedRole.id}
        collaboration={collaboration}
        role={selectedRole}
      />
    </>
  );
}

function NotRecruiting({ collaborationId, isDraft }) {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const state = isDraft ? 'draft' : 'ended';
  const nextScreen = isDraft ? 'CollaborationForm' : 'PastDecisions';
  return (
    <EmptyState
      icon={isDraft ? 'pencil-outline' : 'archive-outline'}
      tone="neutral"
      title={t(`applicants.${state}Title`)}
      message={t(`applicants.${state}Message`)}
      action={{
        label: t(isDraft ? 'applicants.draftAction' : 'decisions.title'),
        onPress: () => navigation.navigate(nextScreen, { collaborationId }),
      }}
    />
  );
}

export function ApplicantsScreen({ navigation, route }) {
  const { t } = useTranslation('applications');
  const { collaborationId, roleId } = route.params;
  const query = useStaffing(collaborationId);
  const staffing = query.data;
  const isOpen = Boolean(staffing) && isActive(staffing);
  return (
    <Screen>
      <ScreenHeader title={t('applicants.title')} subtitle={staffing?.title}>
        {isOpen && (
          <IconButton
            icon="history"
            label={t('decisions.title')}
            onPress={() =>
              navigation.navigate('PastDecisions', { collaborationId })
            }
          />
        )}
      </ScreenHeader>
      {isOpen ? (
        <RolePicker
          key={roleId}
          collaboration={{ ...staffing, id: collaborationId }}
          roleId={roleId}
        />
      ) : (
        <ScreenBody>
          {staffing ? (
            <NotRecruiting
              collaborationId={collaborationId}
              isDraft={staffing.status === 'draft'}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}
