from dataclasses import asdict
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from haulyard.stock_imports.lifecycle import lock_processing_import
from haulyard.stock_imports.models import StockImport, StockImportRow, StockImportStatus
from haulyard.stock_imports.planning import BATCH_SIZE, ImportPlanner


@transaction.atomic
def build_preview(stock_import_id: UUID) -> StockImport | None:
    """Replace the import's preview and make it ready. Return None if it needed no preview."""
    stock_import = lock_processing_import(stock_import_id, is_committing=False)
    if stock_import is None:
        return None
    planner = ImportPlanner(stock_import)
    stock_import.rows.all().delete()
    positions = range(len(planner.table.rows))
    for start in positions[::BATCH_SIZE]:
        plans = planner.plan_rows(
            positions[start : start + BATCH_SIZE], stock_import.seller.listings.all()
        )
        StockImportRow.objects.bulk_create(plan.report for plan in plans)
    StockImportRow.objects.bulk_create(planner.build_missing_reports(), BATCH_SIZE)

    stock_import.row_count = len(positions)
    stock_import.columns = [
        {"header": column.header, "field": column.field, "example": column.example}
        for column in planner.columns
    ]
    questionnaire = planner.questionnaire
    questions = sorted(questionnaire.questions.values(), key=lambda item: not item.is_required)
    stock_import.questions = [
        asdict(question)
        | {
            "options": [option._asdict() for option in question.options],
            "answer": questionnaire.get_answer(question),
        }
        for question in questions
    ]
    stock_import.status = StockImportStatus.READY
    stock_import.progressed_at, stock_import.resume_count = timezone.now(), 0
    stock_import.save()
    return stock_import
