import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

// Dispatches a read whenever `read` or `revision` changes. A null `read` waits.
export const useLoad = (read, revision) => {
  const dispatch = useDispatch();
  const [attempt, setAttempt] = useState(0);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (read) dispatch(read).catch(() => setFailed(true));
  }, [dispatch, read, revision, attempt]);

  const retry = () => {
    setFailed(false);
    setAttempt(attempt + 1);
  };
  return { failed, retry };
};
