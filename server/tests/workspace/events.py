CLIENT_EVENTS = ["workspace:join", "message:send", "task:upsert", "task:delete"]
