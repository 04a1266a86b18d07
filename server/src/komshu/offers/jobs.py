from komshu.core.jobs import JobRegistry

jobs = JobRegistry()
