import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createUser } from '../../api/team';
import type { User } from '../../api/types';
import { generateTemporaryPassword } from '../../domain/temporaryPassword';
import { proposeUsername } from '../../domain/username';
import {
  createUsernameField,
  emailField,
  nameField,
  newPasswordField,
  useSubmit,
  useZodForm,
} from '../../forms';
import { useRefreshTeam } from '../../hooks/useTeam';
import { useTranslation, type Translate } from '../../locales';
import type { Handover } from './HandoverSheet';

/** The form holds both a username and an e-mail address; the role decides which one is sent. */
function createSchema(t: Translate) {
  const member = z.object({ displayName: nameField, temporaryPassword: newPasswordField });
  return z.discriminatedUnion('role', [
    member.extend({ role: z.literal('housekeeper'), username: createUsernameField(t) }),
    member.extend({ role: z.literal('manager'), email: emailField }),
  ]);
}

export function useNewMemberForm(users: readonly User[], onCreated: (handover: Handover) => void) {
  const { t } = useTranslation();
  const refreshTeam = useRefreshTeam();
  const [initialValues] = useState(() => ({
    role: 'housekeeper' as const,
    displayName: '',
    username: '',
    email: '',
    temporaryPassword: generateTemporaryPassword(),
  }));
  const [takenUsernames] = useState(() => users.flatMap((user) => user.username ?? []));
  const form = useZodForm(createSchema(t), initialValues);
  const [role, displayName] = useWatch({ control: form.control, name: ['role', 'displayName'] });

  // The username follows the name until the manager edits it.
  const proposalRef = useRef('');
  useEffect(() => {
    if (form.getValues('username') !== proposalRef.current) return;
    proposalRef.current = proposeUsername(displayName, takenUsernames);
    form.setValue('username', proposalRef.current);
    form.clearErrors('username');
  }, [form, displayName, takenUsernames]);

  const submit = useSubmit(form, async (values) => {
    const user = await createUser(values);
    void refreshTeam();
    onCreated({ user, password: values.temporaryPassword });
  });

  return { form, role, submit };
}
