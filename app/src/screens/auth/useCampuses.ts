import {domainsOf, emailSchema} from '@carpool/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {toApiError} from '../../api';
import {useSchoolChoicesQuery} from '../../api/accounts';

/** The schools behind a typed address. Call `lookUp` when the student has finished typing it. */
export function useCampuses(typedEmail: string) {
  const email = emailSchema.safeParse(typedEmail).data;
  const domain = email && domainsOf(email)[0];
  const [finished, setFinished] = useState<string>();
  const query = useSchoolChoicesQuery(domain && domain === finished ? domain : skipToken);
  return {
    campuses: query.currentData?.schools ?? [],
    refusal: query.isError ? toApiError(query.error).fields.email : undefined,
    lookUp() {
      if (query.isError) void query.refetch();
      setFinished(domain);
    },
  };
}
