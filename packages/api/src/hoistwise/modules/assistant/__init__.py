"""The AI assistant: turns, calculations, transcription and feedback."""
