from concurrent.futures import ThreadPoolExecutor


def run_concurrently(functions):
    """Call each function on its own thread, and return their results in order."""
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))
