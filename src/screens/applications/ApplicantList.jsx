import { useState } from 'react';
import { useRefreshCollaborations } from '../../api/applications';
import { QueryList } from '../../components/layout/QueryList';
import { ApplicantCard } from './ApplicantCard';
import { DeclineSheet } from './DeclineSheets';

/** A QueryList of pending applications. `renderCardHeader(application)` is optional. */
export function ApplicantList({ renderCardHeader, ...props }) {
  const refreshCollaborations = useRefreshCollaborations();
  const [applicationToDecline, setApplicationToDecline] = useState(null);
  return (
    <>
      <QueryList
        onRefresh={refreshCollaborations}
        renderItem={({ item }) => (
          <ApplicantCard
            application={item}
            header={renderCardHeader?.(item)}
            onDecline={() => setApplicationToDecline(item)}
          />
        )}
        {...props}
      />
      {applicationToDecline && (
        <DeclineSheet
          application={applicationToDecline}
          onClose={() => setApplicationToDecline(null)}
        />
      )}
    </>
  );
}
