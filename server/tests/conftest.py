from hypothesis import settings

pytest_plugins = ["tests.support.server", "tests.support.sockets", "tests.support.scenario"]

settings.register_profile("seeded", derandomize=True, max_examples=50, deadline=None)
settings.load_profile("seeded")
