from teamwright.context import AppContext


def add_workspace_handlers(context: AppContext) -> None:
    """Register the workspace's socket events."""
