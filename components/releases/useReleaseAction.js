import { useCallback } from "react";
import { useDispatch } from "react-redux";
import { useAsk } from "../../hooks/useAsk";
import { Question } from "../../rules/refusals";
import { draftKey } from "../../store/drafts";
import { changeRelease } from "../../store/releases";
import QuestionDialog from "./QuestionDialog";

// Performs an action on a release, and puts to the user any question that the rules raise.
// Resolves to the saved record, or to something falsy if the user backs out.
export const useReleaseAction = (releaseId) => {
  const dispatch = useDispatch();
  const ask = useAsk();
  return useCallback(
    (action) => {
      const attempt = (answer) => dispatch(changeRelease(releaseId, { ...action, ...answer }));
      return attempt().catch((question) => {
        if (!(question instanceof Question)) throw question;
        const about = action.itemIds ? ["items", action.itemIds[0]] : [];
        const draft = draftKey("release", releaseId, ...about, question.code);
        return ask(QuestionDialog, { releaseId, question, draft, onAnswer: attempt });
      });
    },
    [ask, dispatch, releaseId],
  );
};
