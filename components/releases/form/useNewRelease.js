import { useState } from "react";
import { useDispatch } from "react-redux";
import { useDevice } from "../../../hooks/useDevice";
import { useFeedback } from "../../../hooks/useFeedback";
import { useForm } from "../../../hooks/useForm";
import { addRelease } from "../../../store/releases";
import { nextFullHour } from "../../../util/time";
import { releasePath } from "../routes";

// The FormPage props that New release and Duplicate share, and `add(request, formKeys)` to save by.
export const useNewRelease = (key, prefilled) => {
  const dispatch = useDispatch();
  const { announce } = useFeedback();
  const { now, newId } = useDevice();
  const [id] = useState(newId);
  const [offered] = useState(() => ({ ...prefilled, scheduledAt: nextFullHour(now()) }));
  return {
    form: useForm(offered, key),
    next: releasePath(id),
    onSaved: () => announce("toast.releaseSaved"),
    add: (request, formKeys) => dispatch(addRelease({ id, ...request }, formKeys)),
  };
};
