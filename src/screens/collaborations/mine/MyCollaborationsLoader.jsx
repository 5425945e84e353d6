import { useOwnApplications } from '../../../api/applications';
import {
  useMyCollaborationCounts,
  useMyCollaborations,
} from '../../../api/collaborations';
import { useOwnInvitations } from '../../../api/invitations';

/** Keeps the offline copy of each segment current, whether or not the tab has been opened. */
export function MyCollaborationsLoader() {
  useMyCollaborationCounts();
  useMyCollaborations('owned');
  useMyCollaborations('joined');
  useOwnApplications();
  useOwnInvitations();
  return null;
}
