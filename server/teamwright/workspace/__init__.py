"""Tasks, milestones, messages and the member list of a collaboration."""
