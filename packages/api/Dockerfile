FROM python:3.11-slim

ENV PYTHONPATH=/app/src PYTHONUNBUFFERED=1
WORKDIR /app

COPY requirements.txt .
RUN pip install --no-cache-dir -r requirements.txt

COPY alembic.ini .
COPY migrations migrations
COPY src src

RUN useradd --system hoistwise
USER hoistwise

EXPOSE 8000
HEALTHCHECK CMD ["python", "-c", "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"]
CMD ["uvicorn", "hoistwise.asgi:app", "--host", "0.0.0.0", "--timeout-graceful-shutdown", "60", "--ws-max-size", "65536"]
