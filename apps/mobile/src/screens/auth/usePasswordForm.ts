import { z } from 'zod';

import { useApiForm } from '../../hooks';
import { useServices } from '../../services';
import { changePassword } from '../../store/session';

export const MIN_PASSWORD_LENGTH = 8;

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);

export const newPasswordsSchema = z
  .object({ newPassword: newPasswordSchema, repeatedPassword: z.string() })
  .refine((values) => values.newPassword === values.repeatedPassword, {
    path: ['repeatedPassword'],
    message: "The two passwords don't match",
  });

const schema = newPasswordsSchema.safeExtend({
  currentPassword: z.string().min(1, 'Enter the password that you signed in with'),
});

export function usePasswordForm({
  currentPassword = '',
  onSuccess,
}: {
  currentPassword?: string;
  onSuccess?: () => void;
}) {
  const services = useServices();
  return useApiForm({
    schema,
    defaultValues: { currentPassword, newPassword: '', repeatedPassword: '' },
    send: (values) =>
      changePassword(services, { currentPassword: values.currentPassword, newPassword: values.newPassword }),
    invalidates: ['/me'],
    successMessage: 'Password changed',
    onSuccess,
  });
}
