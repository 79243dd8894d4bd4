import { Component } from "react";
import { useTranslation } from "react-i18next";

import { useGoHome } from "../../hooks/useGoHome";
import { ErrorNotice } from "./ErrorNotice";

function CrashNotice({ onReset }) {
  const { t } = useTranslation();
  const goHome = useGoHome();

  function handleGoHome() {
    goHome();
    onReset();
  }

  return (
    <ErrorNotice title={t("crash.title")} message={t("crash.message")} onGoHome={handleGoHome} />
  );
}

/** Catches a render error in one screen. The store and its unsaved changes stay mounted. */
export class ScreenErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onReset={() => this.setState({ hasError: false })} />;
  }
}

/** The default `screenLayout` of the navigators. */
export function renderWithErrorBoundary({ children }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
