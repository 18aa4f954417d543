"""Usage: harness.py LEARNER_FILE CHECK_FILE..."""

import gc
import importlib.util
import os
import sys
import traceback
from pathlib import Path

CHECK_START = "\x1c"
CHECK_END = "\x1d"
ERROR_START = "\x1e"


def write_output(text: str) -> None:
    os.write(1, text.encode(errors="replace"))


def report_error(error: BaseException, learner_path: Path) -> None:
    message = "".join(traceback.format_exception_only(error)).strip()
    message = message.replace(str(learner_path), learner_path.name)
    frames = traceback.extract_tb(error.__traceback__)
    line_numbers = [frame.lineno for frame in frames if frame.filename == str(learner_path)]
    location = f" (line {line_numbers[-1]})" if line_numbers else ""
    write_output(ERROR_START + message + location)


def load_public_names(learner_path: Path) -> dict:
    spec = importlib.util.spec_from_file_location(learner_path.stem, learner_path)
    module = importlib.util.module_from_spec(spec)
    sys.modules[spec.name] = module
    spec.loader.exec_module(module)
    return {name: value for name, value in vars(module).items() if not name.startswith("_")}


def run_checks(learner_path: Path, check_paths: list[Path]) -> None:
    try:
        public_names = load_public_names(learner_path)
    except BaseException as error:
        report_error(error, learner_path)
        return
    for check_path in check_paths:
        write_output(CHECK_START)
        try:
            exec(compile(check_path.read_text(), check_path.name, "exec"), {"__name__": "check", **public_names})
        except BaseException as error:
            report_error(error, learner_path)
        sys.stdout = sys.__stdout__
        write_output(CHECK_END)


# Importing pandas and scikit-learn otherwise triggers hundreds of collections that free nothing.
gc.set_threshold(100_000)
run_checks(Path(sys.argv[1]), [Path(argument) for argument in sys.argv[2:]])
# Skips interpreter shutdown, which would wait for any thread that the learner left running.
os._exit(0)
