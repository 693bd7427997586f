"""An OpenAI-compatible server with canned answers and injectable faults."""
