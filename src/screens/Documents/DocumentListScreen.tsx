import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { ChildSwitcher } from '../../components/students/ChildSwitcher';
import { StudentGate } from '../../components/students/StudentGate';
import {
  ActionButton,
  ListLayout,
  PagedList,
  QueryFallback,
  ScrollLayout,
} from '../../components/ui';
import { selectStudent } from '../../context/account';
import { useCurrentUser } from '../../context/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useMarkSectionRead } from '../../hooks/useReadState';
import { useSelectedStudent } from '../../hooks/useStudents';
import type { ScreenProps } from '../../navigation/stack';
import { isSessionReadOnly } from '../../rules/readOnly';
import { canOpenSection } from '../../rules/roles';
import { removeDocument, type StudentDocument } from '../../services/documents';
import type { Student } from '../../services/students';
import { sectionStyles } from '../../theme/sections';
import { DocumentRow } from './DocumentRow';
import { DocumentUploader } from './DocumentUploader';
import { LinkedDocumentCard } from './LinkedDocumentCard';
import { useDocument, useDocuments } from './queries';

export function DocumentListScreen({ route, navigation }: ScreenProps<'DocumentList'>) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const title = t('common.sections.documents');
  const documentId = route.params?.documentId;
  const linkedQuery = useDocument(documentId);
  const linkedDocument = linkedQuery.data;
  const clearLink = () => navigation.setParams({ documentId: undefined });

  // A link names no child, so the document's own child is selected once it is known.
  const linkedStudentId = linkedDocument?.studentId;
  useEffect(() => {
    if (linkedStudentId) selectStudent(linkedStudentId);
  }, [documentId, linkedStudentId]);

  if (documentId !== undefined && !linkedDocument) {
    return (
      <ScrollLayout title={title}>
        <QueryFallback query={linkedQuery} />
        {linkedQuery.isError && canOpenSection(role, 'documents') && (
          <ActionButton variant="text" label={t('documents.seeAll')} onPress={clearLink} />
        )}
      </ScrollLayout>
    );
  }
  return (
    <StudentGate title={title}>
      {(student) => (
        <DocumentList
          student={student}
          linkedDocument={linkedStudentId === student.id ? linkedDocument : undefined}
          onRemoving={(removedId) => removedId === documentId && clearLink()}
        />
      )}
    </StudentGate>
  );
}

interface DocumentListProps {
  student: Student;
  linkedDocument: StudentDocument | undefined;
  onRemoving: (documentId: string) => void;
}

function DocumentList({ student, linkedDocument, onRemoving }: DocumentListProps) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const hasSeveralStudents = useSelectedStudent().students.length > 1;
  const { query, documents } = useDocuments(student.id);
  const isReadOnly = isSessionReadOnly(role, student.session);
  useMarkSectionRead('documents', query.data && { studentId: student.id });
  const removal = useApiMutation({
    send: removeDocument,
    refreshes: ['document'],
    successMessage: t('common.deleted'),
  });

  function startRemoval(documentId: string) {
    onRemoving(documentId);
    removal.mutate(documentId);
  }

  const toolbar = (
    <>
      {hasSeveralStudents && <ChildSwitcher />}
      {isReadOnly && <ReadOnlyBanner />}
    </>
  );
  return (
    <ListLayout
      title={t('common.sections.documents')}
      query={query}
      toolbar={toolbar}
      overlays={!isReadOnly && <DocumentUploader key={student.id} student={student} />}>
      <PagedList
        key={`${student.id}:${linkedDocument?.id}`}
        variant="rows"
        query={query}
        items={documents}
        header={linkedDocument && <LinkedDocumentCard document={linkedDocument} />}
        getGroupTitle={({ type }) => t(`documents.types.${type}`)}
        renderItem={(document) => (
          <DocumentRow
            document={document}
            isReadOnly={isReadOnly}
            onRemove={() => startRemoval(document.id)}
          />
        )}
        empty={{
          ...sectionStyles.documents,
          title: t('documents.emptyTitle'),
          hint: isReadOnly ? t('documents.emptyHint') : t('documents.emptyUploadHint'),
        }}
      />
    </ListLayout>
  );
}
