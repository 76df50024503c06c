import { useStore } from 'zustand';
import { clock } from '../device/clock';
import { newId } from '../device/ids';
import { localDay } from '../rules/days.js';
import { createAddManyForm } from './add_many_form.js';
import { useSession } from './diary_hooks';

const forms = new WeakMap();

function formOf(diary) {
  if (!forms.has(diary)) forms.set(diary, createAddManyForm({ diary, newId, today: () => localDay(clock.now()) }));
  return forms.get(diary);
}

/** The signed-in account's form, or null for a guest. */
export function useAddManyForm() {
  const session = useSession();
  return session ? formOf(session.diary) : null;
}

export const useFormState = (form, select) => useStore(form.store, select);
