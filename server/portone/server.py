import gc

import uvicorn
from fastapi import FastAPI

# Clients send only their token and push acknowledgements on the socket.
MAX_SOCKET_MESSAGE_BYTES = 16 * 1024
GARBAGE_COLLECTION_THRESHOLD = 20_000


def create_server(app: FastAPI, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_keep_alive=75,
        timeout_graceful_shutdown=10,
    )
    return uvicorn.Server(config)


def run_server(app: FastAPI, host: str, port: int) -> None:
    # With the default settings, rescanning modules and in-flight requests takes a tenth of the CPU time under load.
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    create_server(app, host, port).run()
