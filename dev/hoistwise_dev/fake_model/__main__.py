import argparse

from aiohttp import web

from hoistwise_dev.fake_model.server import create_fake_model

parser = argparse.ArgumentParser(description="Serve canned model answers on loopback.")
parser.add_argument("--port", type=int, required=True)
parser.add_argument("--tokens-per-second", type=float, default=60, help="0 disables the delay")
arguments = parser.parse_args()

web.run_app(
    create_fake_model(arguments.tokens_per_second),
    host="127.0.0.1",
    port=arguments.port,
    access_log=None,
    print=None,
    backlog=1024,
    handler_cancellation=True,
    shutdown_timeout=0.1,
)
