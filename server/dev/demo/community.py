from dev.demo.dataset import DemoDataset
from teamwright.context import Transaction


async def load_community(db: Transaction, dataset: DemoDataset) -> None:
    pass
