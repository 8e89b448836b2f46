import { useStore } from "react-redux";
import { useAsk } from "../../hooks/useAsk";
import { Question } from "../../rules/refusals";
import { changeRelease } from "../../store/releases";
import { reasonKey } from "../../util/draftKeys";
import QuestionDialog from "./QuestionDialog";

// Performs an action on a release, and puts to the user any question that the rules raise.
// Resolves to the saved record, or to something falsy if the user backs out.
export const useReleaseAction = (releaseId) => {
  const { dispatch, getState } = useStore();
  const ask = useAsk();
  return (action, formKeys = []) => {
    const attempt = (answer, reasonKeys = []) =>
      dispatch(changeRelease(releaseId, { ...action, ...answer }, [...formKeys, ...reasonKeys]));
    return attempt().catch((question) => {
      if (!(question instanceof Question)) throw question;
      const draft = reasonKey(getState().drafts, releaseId, action, question.code);
      return ask(QuestionDialog, { releaseId, question, draft, onAnswer: attempt });
    });
  };
};
