"""The dealer's steps: upload a file, correct its preview, and commit or discard it."""

from typing import Any
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from haulyard.accounts.models import User
from haulyard.core.errors import ConflictError
from haulyard.core.tasks import enqueue_on_commit
from haulyard.stock_imports import tasks
from haulyard.stock_imports.lifecycle import request_commit
from haulyard.stock_imports.models import (
    ImportedPhoto,
    PhotoState,
    StockImport,
    StockImportKey,
    StockImportPreferences,
    StockImportStatus,
    StockImportTable,
)
from haulyard.stock_imports.reading.errors import UnreadableFileError
from haulyard.stock_imports.reading.mapping import build_correction_key
from haulyard.stock_imports.reading.sheets import check_file_size
from haulyard.stock_imports.reading.tables import Table, read_table
from haulyard.stock_imports.selectors import get_import_or_404

# A preview of this many rows and listings takes under a second, so the request builds it.
MAX_INLINE_ROW_COUNT = 500


def create_import(
    *,
    seller: User,
    api_key: StockImportKey | None,
    file: "UploadedFile[bytes]",
    options: dict[str, bool],
) -> StockImport:
    table = _read_upload(file)
    with transaction.atomic():
        preferences, _ = StockImportPreferences.objects.get_or_create(seller=seller)
        stock_import = StockImport.objects.create(
            seller=seller,
            api_key=api_key,
            file_name=file.name or "",
            corrections=preferences.corrections,
            answers=preferences.answers,
            row_count=len(table.rows),
            omitted_row_count=table.omitted_row_count,
            private_columns=table.private_headers,
            **options,
        )
        StockImportTable.objects.create(stock_import=stock_import, content=table.to_json())
    _start_preview(stock_import)
    return stock_import


def _read_upload(file: "UploadedFile[bytes]") -> Table:
    try:
        check_file_size(file.size or 0)
        return read_table(file.read())
    except UnreadableFileError as error:
        raise ValidationError({"file": error.message}, code=error.code) from error


def _start_preview(stock_import: StockImport) -> None:
    if max(stock_import.row_count, stock_import.seller.listings.count()) <= MAX_INLINE_ROW_COUNT:
        tasks.preview_import(str(stock_import.id))
    else:
        enqueue_on_commit(tasks.preview_import, str(stock_import.id))


def _lock_own_import(seller: User, stock_import_id: UUID) -> StockImport:
    return get_import_or_404(seller.stock_imports.select_for_update(no_key=True), stock_import_id)


def _ensure_is_not_committed(stock_import: StockImport) -> None:
    if stock_import.commit_requested_at:
        raise ConflictError("This file has already been imported.", code="import_committed")


def _ensure_is_ready(stock_import: StockImport) -> None:
    if stock_import.status == StockImportStatus.FAILED:
        raise ConflictError(stock_import.failure_message, code="import_failed")
    _ensure_is_not_committed(stock_import)
    if stock_import.status != StockImportStatus.READY:
        raise ConflictError("We’re still checking this file.", code="import_processing")


def update_import(*, seller: User, stock_import_id: UUID, changes: dict[str, Any]) -> None:
    """Apply options, column corrections and answers. The last two are kept for later files."""
    with transaction.atomic():
        stock_import = _lock_own_import(seller, stock_import_id)
        _ensure_is_ready(stock_import)
        corrections = _validate_corrections(stock_import, changes.get("mapping", {}))
        answers = _validate_answers(stock_import, changes.get("answers", {}))
        stock_import.remove_missing = changes.get("remove_missing", stock_import.remove_missing)
        stock_import.publish = changes.get("publish", stock_import.publish)
        # The dealer is now reviewing it, so an answer must not set off the commit.
        stock_import.commit = False
        if corrections or answers:
            preferences, _ = StockImportPreferences.objects.select_for_update().get_or_create(
                seller=seller
            )
            for holder in (stock_import, preferences):
                holder.corrections |= corrections
                holder.answers |= answers
            preferences.save()
            stock_import.status = StockImportStatus.PROCESSING
            stock_import.progressed_at = timezone.now()
        stock_import.save()
    if corrections or answers:
        _start_preview(stock_import)


def _validate_corrections(stock_import: StockImport, mapping: dict[str, str]) -> dict[str, str]:
    headers = {column["header"] for column in stock_import.columns}
    for header in mapping:
        if header not in headers:
            raise ValidationError({"mapping": f"The file has no column “{header}” to import."})
    return {build_correction_key(header): field for header, field in mapping.items()}


def _validate_answers(stock_import: StockImport, answers: dict[str, str]) -> dict[str, str]:
    offered_answers = {
        (question["key"], option["value"])
        for question in stock_import.questions
        for option in question["options"]
    }
    for key, value in answers.items():
        if (key, value) not in offered_answers:
            raise ValidationError({"answers": f"“{value}” isn’t an option of question “{key}”."})
    return answers


@transaction.atomic
def commit_import(*, seller: User, stock_import_id: UUID) -> None:
    """Start saving the previewed changes. A repeated request does nothing."""
    stock_import = _lock_own_import(seller, stock_import_id)
    if stock_import.commit_requested_at and stock_import.status != StockImportStatus.FAILED:
        return
    _ensure_is_ready(stock_import)
    if stock_import.has_open_required_question:
        raise ConflictError("Answer the questions about this file first.", code="questions_open")
    request_commit(stock_import)
    enqueue_on_commit(tasks.commit_imports, str(seller.id))


@transaction.atomic
def discard_import(*, seller: User, stock_import_id: UUID) -> None:
    stock_import = _lock_own_import(seller, stock_import_id)
    _ensure_is_not_committed(stock_import)
    stock_import.delete()


@transaction.atomic
def retry_failed_photos(*, seller: User, stock_import_id: UUID) -> None:
    stock_import = _lock_own_import(seller, stock_import_id)
    stock_import.photos.filter(state__in=[PhotoState.FAILED, PhotoState.REFUSED]).update(
        state=PhotoState.PENDING,
        failure_message="",
        attempt_count=0,
        next_attempt_at=timezone.now(),
    )
    enqueue_on_commit(tasks.fetch_photos, str(stock_import.id))


def delete_user_stock_imports(*, user: User) -> None:
    # A running commit locks its import before its rows, so this must too.
    list(user.stock_imports.select_for_update())
    user.stock_import_keys.all().delete()
    ImportedPhoto.objects.filter(listing__seller=user).delete()
    user.stock_imports.all().delete()
    StockImportPreferences.objects.filter(seller=user).delete()
