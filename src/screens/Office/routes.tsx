import { getFormPageOptions, Stack } from '../../navigation/stack';
import type { Role } from '../../services/account';
import { AccountDetailScreen } from './accounts/AccountDetailScreen';
import { AccountFormScreen } from './accounts/AccountFormScreen';
import { AccountListScreen, type AccountGroup } from './accounts/AccountListScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { OverdueThreadsScreen } from './OverdueThreadsScreen';
import { RosterImportScreen } from './roster/RosterImportScreen';
import { SessionDetailScreen } from './sessions/SessionDetailScreen';
import { SessionFormScreen } from './sessions/SessionFormScreen';
import { SessionListScreen } from './sessions/SessionListScreen';
import { EnrollmentFormScreen } from './students/EnrollmentFormScreen';
import { EnrollmentListScreen } from './students/EnrollmentListScreen';
import { EnrollmentScreen } from './students/EnrollmentScreen';

/** A form edits the record whose id it is given, and otherwise creates one. */
export type OfficeParams = {
  OfficeSessions: undefined;
  OfficeSession: { sessionId: string };
  OfficeSessionForm: { sessionId?: string };
  RosterImport: { sessionId: string };
  OfficeStudents: { sessionId?: string; missing?: 'parent' | 'teacher' };
  OfficeStudent: { studentId: string };
  OfficeStudentForm: { studentId?: string; sessionId?: string };
  OfficeAccounts: { group?: AccountGroup; sessionId?: string };
  OfficeAccount: { accountId: string };
  OfficeAccountForm: { accountId?: string; role?: Role; linkedStudentId?: string };
  OfficeOverdueThreads: undefined;
  OfficeAuditLog: { recordId?: string };
};

export const officeRoutes = (
  <>
    <Stack.Screen name="OfficeSessions" component={SessionListScreen} />
    <Stack.Screen name="OfficeSession" component={SessionDetailScreen} />
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
    <Stack.Screen name="OfficeStudents" component={EnrollmentListScreen} />
    <Stack.Screen name="OfficeStudent" component={EnrollmentScreen} />
    <Stack.Screen name="OfficeAccounts" component={AccountListScreen} />
    <Stack.Screen name="OfficeAccount" component={AccountDetailScreen} />
    <Stack.Screen name="OfficeOverdueThreads" component={OverdueThreadsScreen} />
    <Stack.Screen name="OfficeAuditLog" component={AuditLogScreen} />
    <Stack.Group screenOptions={getFormPageOptions}>
      <Stack.Screen name="OfficeSessionForm" component={SessionFormScreen} />
      <Stack.Screen name="OfficeStudentForm" component={EnrollmentFormScreen} />
      <Stack.Screen name="OfficeAccountForm" component={AccountFormScreen} />
    </Stack.Group>
  </>
);
